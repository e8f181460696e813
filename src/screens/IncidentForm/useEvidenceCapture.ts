import type { CapturedFile } from '@/adapters/mediaCapture';
import type { AttachmentProblem, ReportDraft } from '@/utils/reportRules';
import type { RecorderOutcome } from './useRecorder';

import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAccount } from '@/hooks/account/contexts';
import { getEvidence, MAX_EVIDENCE_COUNT } from '@/utils/reportRules';

export type EvidenceSource = 'audio' | 'library' | 'photo' | 'video';
export type CapturePermission = 'camera' | 'microphone';

/** The system's library picker needs none. */
const REQUIRED_PERMISSIONS: Record<EvidenceSource, CapturePermission[]> = {
  audio: ['microphone'],
  library: [],
  photo: ['camera'],
  video: ['camera', 'microphone'],
};

const PROBLEMS_BY_OUTCOME = {
  canceled: undefined,
  failed: 'captureFailed',
  interrupted: 'alarmRinging',
} as const;

interface CaptureState {
  /** The recorder or picker that is open, or whose file is being stored. */
  activeSource?: EvidenceSource;
  deniedPermission?: CapturePermission;
  problem?: AttachmentProblem;
}

interface EvidenceCapture extends CaptureState {
  clearProblem: () => void;
  finishCapture: (outcome: RecorderOutcome) => Promise<void>;
  startCapture: (source: EvidenceSource) => Promise<void>;
}

export function useEvidenceCapture(draft: ReportDraft): EvidenceCapture {
  const { adapters, reports } = useAccount();
  const [state, setState] = useState<CaptureState>({});

  async function finishCapture(outcome: RecorderOutcome): Promise<void> {
    setState({
      problem:
        typeof outcome === 'string'
          ? PROBLEMS_BY_OUTCOME[outcome]
          : await reports.attachEvidence(draft, outcome),
    });
  }

  async function runPicker(pickFile: () => Promise<CapturedFile | null>): Promise<void> {
    const outcome = await pickFile().catch((error) => {
      adapters.crashReports.reportError(error);
      return 'failed' as const;
    });
    await finishCapture(outcome ?? 'canceled');
  }

  async function startCapture(source: EvidenceSource): Promise<void> {
    Keyboard.dismiss();
    if (getEvidence(draft).length >= MAX_EVIDENCE_COUNT) {
      setState({ problem: 'tooMany' });
      return;
    }
    for (const name of REQUIRED_PERMISSIONS[source]) {
      if (!(await adapters.permissions.requestPermission(name))) {
        setState({ deniedPermission: name });
        return;
      }
    }
    setState({ activeSource: source });
    if (source === 'photo') {
      await runPicker(() => adapters.mediaCapture.takePhoto());
    } else if (source === 'library') {
      await runPicker(() => adapters.mediaCapture.pickFromLibrary());
    }
  }

  return { ...state, clearProblem: () => setState({}), finishCapture, startCapture };
}
