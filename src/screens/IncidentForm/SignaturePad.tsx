import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { CapturedFile } from '@/adapters/mediaCapture';
import type { AttachmentProblem } from '@/utils/reportRules';

import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { InlineError } from '@/components/atoms/InlineError';
import { FullScreenModal } from '@/components/templates/FullScreenModal';
import { useAdapters } from '@/hooks/account/contexts';
import { ATTACHMENT_PROBLEMS } from '@/utils/reportRules';

const STROKE_WIDTH = 3;

function formatPoint({ nativeEvent }: GestureResponderEvent): string {
  return `${nativeEvent.locationX.toFixed(1)} ${nativeEvent.locationY.toFixed(1)}`;
}

interface Props {
  onClose: () => void;
  /** Resolves to the reason when the signature was not kept. */
  onSign: (file: CapturedFile) => Promise<AttachmentProblem | undefined>;
}

export function SignaturePad({ onClose, onSign }: Props): ReactElement {
  const { crashReports, mediaCapture } = useAdapters();
  const paper = useRef<View>(null);
  const [pathData, setPathData] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  const [problem, setProblem] = useState<AttachmentProblem>();

  function startStroke(event: GestureResponderEvent): void {
    const point = formatPoint(event);
    // The short line makes a tap a dot.
    setPathData((data) => `${data}M${point}l0 0.1`);
  }

  function extendStroke(event: GestureResponderEvent): void {
    const point = formatPoint(event);
    setPathData((data) => `${data || `M${point}`}L${point}`);
  }

  async function saveSignature(): Promise<void> {
    setIsSaving(true);
    const newProblem = await mediaCapture.captureView(paper).then(onSign, (error) => {
      crashReports.reportError(error);
      return 'captureFailed' as const;
    });
    setIsSaving(false);
    setProblem(newProblem);
    if (!newProblem) {
      onClose();
    }
  }

  return (
    <FullScreenModal isVisible onClose={onClose} title="Signature">
      <View style={styles.body}>
        <View style={styles.center}>
          <AppText color="textSecondary" isCentered>
            Sign with your finger to confirm that this report is true.
          </AppText>
          <View
            accessible
            aria-label="Signature pad"
            onResponderGrant={startStroke}
            onResponderMove={extendStroke}
            onResponderTerminationRequest={() => false}
            onStartShouldSetResponder={() => true}
            role="img"
            style={styles.pad}
          >
            {/* The guide line is outside this view, so that the PNG holds only the strokes. */}
            <View collapsable={false} ref={paper} style={styles.paper}>
              <Svg height="100%" width="100%">
                <Path
                  d={pathData}
                  fill="none"
                  stroke={colors.background}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                  strokeWidth={STROKE_WIDTH}
                />
              </Svg>
            </View>
            <View style={styles.guideLine} />
          </View>
          <Button
            isDisabled={!pathData}
            label="Clear"
            onPress={() => setPathData('')}
            variant="link"
          />
        </View>
        <InlineError message={problem && ATTACHMENT_PROBLEMS[problem]} />
        <Button
          isBusy={isSaving}
          isDisabled={!pathData}
          label="Use this signature"
          onPress={saveSignature}
        />
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.medium, padding: spacing.gutter, paddingTop: 0 },
  center: { flex: 1, gap: spacing.large, justifyContent: 'center' },
  guideLine: {
    backgroundColor: colors.textSecondary,
    bottom: '25%',
    height: 1,
    left: spacing.gutter,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.gutter,
  },
  pad: { aspectRatio: 1.6, borderRadius: radii.card, overflow: 'hidden' },
  paper: { backgroundColor: colors.white, flex: 1, pointerEvents: 'none' },
});
