import type { ReactElement } from 'react';
import type { Schemas } from '@/data/types';

import { zodResolver } from '@hookform/resolvers/zod';
import SendIcon from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as z from 'zod';

import { colors, radii, sizes, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { InlineError } from '@/components/atoms/InlineError';
import { Touchable } from '@/components/atoms/Touchable';
import { FormField } from '@/components/molecules/FormField';
import { Sheet } from '@/components/organisms/Sheet';
import { fieldRules } from '@/data/generated/fieldRules';
import { useAccount } from '@/hooks/account/contexts';
import { useActiveShift } from '@/hooks/shift';
import { defineTextField } from '@/utils/formFields';
import { RESPONSE_PRESETS } from '@/utils/responsePresets';

type Preset = Schemas['ResponsePreset'];

const PRESET_ORDER: Preset[] = ['intruder', 'fire', 'medical', 'all_clear'];
/** In a narrower window, "Fire/smoke" in large text does not fit half the width. */
const MIN_GRID_WINDOW_WIDTH = 360;
const NOTE_RULE = fieldRules.EmergencyResponseCreate.note;

const schema = z.object({ note: defineTextField(NOTE_RULE) });

interface TileProps {
  isInGrid: boolean;
  isSelected: boolean;
  onPress: () => void;
  preset: Preset;
}

function PresetTile({ isInGrid, isSelected, onPress, preset }: TileProps): ReactElement {
  const { icon, label, tone } = RESPONSE_PRESETS[preset];
  return (
    <Touchable
      aria-checked={isSelected}
      onPress={onPress}
      role="radio"
      style={[
        styles.tile,
        isInGrid ? styles.gridTile : styles.listTile,
        isSelected && { borderColor: colors[tone] },
      ]}
    >
      <IconTile icon={icon} size={isInGrid ? 40 : 32} tone={tone} />
      <AppText maxFontSizeMultiplier={1.2} style={styles.label} variant="bodyStrong">
        {label}
      </AppText>
    </Touchable>
  );
}

interface Props {
  isVisible: boolean;
  onClose: () => void;
  onSent: () => void;
}

/** Closing it without sending keeps the choice and the note. */
export function QuickResponseSheet({ isVisible, onClose, onSent }: Props): ReactElement {
  const { adapters, quickResponses } = useAccount();
  const isOnShift = Boolean(useActiveShift());
  const isGrid = useWindowDimensions().width >= MIN_GRID_WINDOW_WIDTH;
  const [preset, setPreset] = useState<Preset>();
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: { note: '' },
    resolver: zodResolver(schema),
  });

  const submitResponse = handleSubmit(async ({ note }) => {
    if (preset) {
      await quickResponses.sendResponse(preset, note);
      adapters.device.vibrate('impact');
      onClose();
      onSent();
      setPreset(undefined);
      reset();
    }
  });

  return (
    <Sheet
      footer={
        <>
          {!isOnShift && <InlineError message="Your shift has ended. Start a shift, or use SOS." />}
          <Button
            icon={preset && SendIcon}
            isBusy={formState.isSubmitting}
            isDisabled={!preset || !isOnShift}
            label={preset ? `Send “${RESPONSE_PRESETS[preset].label}”` : 'Choose what to send'}
            onPress={submitResponse}
          />
        </>
      }
      isVisible={isVisible}
      onClose={onClose}
      subtitle="Goes to your admins with your location."
      title="Quick response"
    >
      <View
        aria-label="What is happening"
        role="radiogroup"
        style={isGrid ? styles.grid : styles.list}
      >
        {PRESET_ORDER.map((option) => (
          <PresetTile
            isInGrid={isGrid}
            isSelected={option === preset}
            key={option}
            onPress={() => setPreset(option)}
            preset={option}
          />
        ))}
      </View>
      <FormField
        characterLimit={NOTE_RULE.maxLength}
        control={control}
        label="Note (optional)"
        name="note"
        placeholder="Where, and what"
        returnKeyType="done"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  gridTile: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: 118,
    padding: spacing.medium,
  },
  label: { flexShrink: 1 },
  list: { gap: spacing.small },
  listTile: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.small,
  },
  tile: {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.card,
    borderWidth: 2,
    gap: spacing.small,
  },
});
