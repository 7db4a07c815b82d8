import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListRow } from '../../../components/cards/ListRow.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { formatShortDay } from '../../../domain/dates.js';
import {
  describeFiles,
  DOCUMENT_KIND_LABELS,
  getDeadlineBadge,
  getStageLabel,
} from '../../../domain/documents/documentLabels.js';
import { isPhoto } from '../../../domain/documents/fileFormats.js';
import { RADII, SIZES } from '../../../styles/tokens.js';

const KIND_ICONS = {
  decision: 'reader',
  received: 'mail-open',
  evidence: 'attach',
  other: 'document',
};

function getBadge(document, today) {
  if (document.deadlineDate) {
    return getDeadlineBadge(document.deadlineDate, today);
  }
  return document.decisionStage ? { label: getStageLabel(document), tone: 'neutral' } : null;
}

export function DocumentRow({ document }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const { PhotoView } = useServiceContext();
  const photo = document.files.find(isPhoto);
  const subtitle = `${formatShortDay(document.documentDate)} · ${describeFiles(document.files)}`;
  const badge = getBadge(document, today);
  const labelParts = [document.title, subtitle, badge?.label, DOCUMENT_KIND_LABELS[document.kind]];
  return (
    <ListRow
      icon={KIND_ICONS[document.kind]}
      leading={
        photo && (
          <View style={styles.thumbnail}>
            <PhotoView path={photo.filePath} />
          </View>
        )
      }
      title={document.title}
      subtitle={subtitle}
      badge={badge}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.tile,
    overflow: 'hidden',
    backgroundColor: colors.brandTint,
  },
}));
