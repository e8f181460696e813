import type { ReactElement } from 'react';
import type { Schemas } from '@/data/types';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Chip } from '@/components/atoms/Chip';
import { InlineError } from '@/components/atoms/InlineError';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { CATEGORY_APPEARANCE, SEVERITY_APPEARANCE } from '@/utils/incidentLabels';

import { LabeledField } from './LabeledField';

type Category = Schemas['IncidentCategory'];
type Severity = Schemas['IncidentSeverity'];

export const CATEGORIES: Category[] = ['theft', 'trespass', 'fire', 'damage', 'medical', 'other'];
export const SEVERITIES: Severity[] = ['low', 'medium', 'high'];

const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({ ...SEVERITY_APPEARANCE[value], value }));

interface Props<Value> {
  errorMessage?: string;
  onChange: (value: Value) => void;
  value: undefined | Value;
}

export function CategoryField({ errorMessage, onChange, value }: Props<Category>): ReactElement {
  return (
    <LabeledField label="Category">
      <View aria-label="Category" role="radiogroup" style={styles.chips}>
        {CATEGORIES.map((category) => (
          <Chip
            isSelected={category === value}
            key={category}
            label={CATEGORY_APPEARANCE[category].label}
            onPress={() => onChange(category)}
            role="radio"
          />
        ))}
      </View>
      <InlineError message={errorMessage} />
    </LabeledField>
  );
}

export function SeverityField({ onChange, value }: Props<Severity>): ReactElement {
  return (
    <LabeledField label="Severity">
      <SegmentedControl
        label="Severity"
        onChange={onChange}
        options={SEVERITY_OPTIONS}
        value={value}
      />
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
