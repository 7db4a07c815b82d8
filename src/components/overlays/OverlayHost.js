import { StyleSheet, View } from 'react-native';
import { useOverlayState } from '../../context/OverlayContext.js';
import { ConfirmDialog } from './ConfirmDialog.js';
import { Toast } from './Toast.js';

function Layer({ isCovered, children }) {
  return (
    // Without collapsable={false}, covering a layer would move its native children to a new parent.
    <View
      collapsable={false}
      aria-hidden={isCovered}
      inert={isCovered}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** Stacks sheets, the confirmation dialog and the toast over `children`. */
export function OverlayHost({ children }) {
  const portals = Object.entries(useOverlayState((state) => state.portals));
  const confirmation = useOverlayState((state) => state.confirmation);
  const isConfirming = confirmation !== null;
  return (
    <View style={styles.host}>
      <Layer isCovered={isConfirming || portals.length > 0}>{children}</Layer>
      {portals.map(([portalId, element], index) => (
        <Layer key={portalId} isCovered={isConfirming || index < portals.length - 1}>
          {element}
        </Layer>
      ))}
      <Toast isAtTop={portals.length > 0} />
      {isConfirming && <ConfirmDialog {...confirmation} />}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
