import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PdfSource } from '@/data/documents';

import ShareIcon from 'lucide-react-native/icons/share-2';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, sizes } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { announceError } from '@/components/molecules/toast';
import { useAdapters } from '@/hooks/account/contexts';
import { useDownloadPdf } from '@/hooks/documents';

interface Props {
  icon?: LucideIcon;
  label: string;
  source: PdfSource;
  /** `icon` suits a StackScreen's header, `filledIcon` a TabScreen's, and `primary` a footer. */
  variant?: 'filledIcon' | 'icon' | 'primary';
}

/** Downloads a PDF from the server and opens the share sheet with it. */
export function SharePdfButton({
  icon = ShareIcon,
  label,
  source,
  variant = 'icon',
}: Props): ReactElement {
  const { sharing } = useAdapters();
  const download = useDownloadPdf();

  function sharePdf(): void {
    // These callbacks do not run after an unmount, so no share sheet opens over another screen.
    download.mutate(source, {
      onError: announceError,
      onSuccess: (content) => sharing.sharePdf(content, source.fileName).catch(announceError),
    });
  }

  if (variant === 'primary') {
    return <Button icon={icon} isBusy={download.isPending} label={label} onPress={sharePdf} />;
  }
  if (download.isPending) {
    return (
      <ActivityIndicator
        accessible
        aria-label="Preparing the PDF"
        color={colors.accentText}
        style={styles.spinner}
      />
    );
  }
  const isFilled = variant === 'filledIcon';
  return (
    <IconButton
      backgroundColor={isFilled ? colors.surfaceRaised : undefined}
      color={isFilled ? 'accentText' : 'text'}
      icon={icon}
      label={label}
      onPress={sharePdf}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { height: sizes.touchTarget, width: sizes.touchTarget },
});
