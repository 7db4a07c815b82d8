import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServiceContext } from '../../context/ServiceContext.js';
import { describeOffer } from '../../domain/plan/planLabels.js';
import { getSavingPercent } from '../../domain/plan/planProducts.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { MessageBox } from '../common/MessageBox.js';
import { ProductOption } from './ProductOption.js';

/** The store's `products`, the buy button and its terms. `storeActions` is from useStoreActions. */
export function ProductOffer({ products, storeActions }) {
  const { billing } = useServiceContext();
  const [selectedProductId, setSelectedProductId] = useState(null);
  const selectedProduct =
    products.find(({ productId }) => productId === selectedProductId) ?? products[0];
  return (
    <>
      <View role="radiogroup" aria-label="Plans" style={styles.options}>
        {products.map((product) => (
          <ProductOption
            key={product.productId}
            product={product}
            savingPercent={getSavingPercent(product, products)}
            isSelected={product === selectedProduct}
            onPress={() => setSelectedProductId(product.productId)}
          />
        ))}
      </View>
      {storeActions.notice && <MessageBox {...storeActions.notice} />}
      <Button
        label={selectedProduct.trial ? 'Start free trial' : 'Subscribe'}
        isBusy={storeActions.isPurchasing}
        onPress={() => storeActions.purchase(selectedProduct.productId)}
      />
      <AppText variant="secondary" align="center">
        {describeOffer(selectedProduct, billing.storeName)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.small } });
