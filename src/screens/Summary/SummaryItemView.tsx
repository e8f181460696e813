import type { ReactElement } from 'react';
import type { SummaryItem } from './summaryItems';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IncidentRow } from '@/components/molecules/IncidentRow';
import { ListHeading } from '@/components/molecules/ListHeading';

import { QuickResponseRow, ShiftRow, SosOutcomeRow } from './ActivityRows';
import { CheckpointTableHeader, CheckpointTableRow } from './CheckpointTable';
import { PeriodMap } from './PeriodMap';

interface Props {
  isFirst: boolean;
  item: SummaryItem;
  onOpenCheckpoint: () => void;
  timezone: string;
}

export function SummaryItemView({
  isFirst,
  item,
  onOpenCheckpoint,
  timezone,
}: Props): ReactElement {
  switch (item.type) {
    case 'checkpoint': {
      return (
        <CheckpointTableRow
          checkpoint={item.checkpoint}
          onPress={onOpenCheckpoint}
          timezone={timezone}
        />
      );
    }
    case 'heading': {
      return <ListHeading isFirst={isFirst} subtitle={item.subtitle} title={item.title} />;
    }
    case 'incident': {
      return <IncidentRow incident={item.incident} />;
    }
    case 'map': {
      return <PeriodMap period={item.period} />;
    }
    case 'note': {
      return (
        <AppText color="textSecondary" style={styles.note}>
          {item.text}
        </AppText>
      );
    }
    case 'quickResponse': {
      return <QuickResponseRow response={item.response} timezone={timezone} />;
    }
    case 'shift': {
      return <ShiftRow shift={item.shift} timezone={timezone} />;
    }
    case 'sos': {
      return <SosOutcomeRow alert={item.alert} timezone={timezone} />;
    }
    case 'spacer': {
      return <View style={styles.spacer} />;
    }
    case 'tableHeader': {
      return <CheckpointTableHeader roundCount={item.roundCount} />;
    }
  }
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.large },
  spacer: { height: spacing.medium },
});
