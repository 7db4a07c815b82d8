import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/cards/Card.js';
import { AppText } from '../../../components/common/AppText.js';
import { Badge } from '../../../components/common/Badge.js';
import { Icon } from '../../../components/common/Icon.js';
import { Touchable } from '../../../components/common/Touchable.js';
import { useCase } from '../../../context/CaseContext.js';
import { useAppStore, useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { formatShortDay, parseDay, toDay } from '../../../domain/dates.js';
import {
  describeCoverage,
  describeNextBand,
  getBandLabel,
  getPayerName,
} from '../../../domain/nights/nightLabels.js';
import { WINDOW_DAY_COUNT } from '../../../domain/sharedCare.js';
import { MAX_FONT_SCALES, SIZES, SPACING } from '../../../styles/tokens.js';
import { BandMeter } from './BandMeter.js';

function ChildFigure({ child, isNamed }) {
  const styles = useStyles();
  const caseRecord = useCase();
  const unit = child.nightCount === 1 ? 'night' : 'nights';
  return (
    <View style={styles.figure}>
      <View style={styles.figureRow}>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALES.screenTitle}
          style={styles.count}
        >
          {isNamed && (
            <AppText
              variant="strong"
              maxFontSizeMultiplier={MAX_FONT_SCALES.screenTitle}
            >{`${child.name}: `}</AppText>
          )}
          <AppText variant="screenTitle">{child.nightCount}</AppText>
          {isNamed ? ` ${unit}` : ` ${unit} with ${getPayerName(caseRecord)}`}
        </AppText>
        <Badge label={getBandLabel(child.band)} />
      </View>
      <BandMeter nightCount={child.nightCount} />
      <AppText variant="secondary">{describeNextBand(child)}</AppText>
    </View>
  );
}

function WindowPicker({ endDate, onChange }) {
  const styles = useStyles();
  const { DatePicker } = useServiceContext();
  const today = useToday();
  // Android's picker is a native dialog, which would draw over the lock screen.
  const isLocked = useAppStore((state) => state.isLocked);
  const [isOpen, setIsOpen] = useState(false);
  const isToday = endDate === today;
  const text = isToday
    ? `In the last ${WINDOW_DAY_COUNT} days`
    : `${WINDOW_DAY_COUNT} days to ${formatShortDay(endDate)}`;

  function handleConfirm(date) {
    setIsOpen(false);
    onChange(toDay(date));
  }

  return (
    <View style={styles.windowRow}>
      <Touchable
        label={`${text}, change the end date`}
        onPress={() => setIsOpen(true)}
        style={styles.link}
      >
        <Icon name="calendar-outline" size={17} />
        <AppText variant="label" color="brandText" style={styles.linkText}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {!isToday && (
        <Touchable label="Reset to today" onPress={() => onChange(null)} style={styles.link}>
          <AppText variant="label" color="brandText">
            Reset
          </AppText>
        </Touchable>
      )}
      {isOpen && !isLocked && (
        <DatePicker
          title="Count nights up to"
          mode="date"
          value={parseDay(endDate)}
          maximumDate={parseDay(today)}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

/** `onChangeEndDate` receives a day, or null for today. */
export function SharedCareHeader({ summary, onChangeEndDate }) {
  const styles = useStyles();
  const caseRecord = useCase();
  const today = useToday();
  const { children, childrenAgree, coversFullYear, firstRecordedDate, endDate } = summary;
  return (
    <Card style={styles.card}>
      {!childrenAgree && (
        <AppText
          variant="caption"
          color="textSecondary"
        >{`Nights with ${getPayerName(caseRecord)}`}</AppText>
      )}
      {(childrenAgree ? children.slice(0, 1) : children).map((child) => (
        <ChildFigure key={child.childId} child={child} isNamed={!childrenAgree} />
      ))}
      {!coversFullYear && (
        <AppText variant="secondary" color={firstRecordedDate ? 'warning' : 'brandText'}>
          {firstRecordedDate
            ? describeCoverage(summary, today)
            : 'No nights yet. Tap a date to log one, or add your usual pattern below.'}
        </AppText>
      )}
      <WindowPicker endDate={endDate} onChange={onChangeEndDate} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.small, paddingTop: SPACING.gap, paddingBottom: 0 },
  figure: { gap: 6 },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  count: { flexGrow: 1, flexShrink: 1, flexBasis: 140, lineHeight: 28 },
  windowRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  link: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  linkText: { flexShrink: 1 },
}));
