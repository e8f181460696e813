import type { ReactElement } from 'react';

import { useMutation } from '@tanstack/react-query';
import PhoneIcon from 'lucide-react-native/icons/phone';

import { AppText } from '@/components/atoms/AppText';
import { useAccount } from '@/hooks/account/contexts';
import { useSite, useSitesQuery } from '@/hooks/sites';
import { countCharacters, getFirstName } from '@/utils/textFormats';

import { OverlayButton } from './OverlayButton';

/** A longer name would make the button push the delivery status off a small screen. */
const MAX_FULL_NAME_LENGTH = 24;

function shortenName(name: string): string {
  return countCharacters(name) > MAX_FULL_NAME_LENGTH ? getFirstName(name) : name;
}

interface Props {
  acknowledgedBy: null | string | undefined;
  siteId: null | string;
}

/** Calls the admin who acknowledged, else the site's first. The numbers are saved on the phone. */
export function CallAdminButton({ acknowledgedBy, siteId }: Props): ReactElement {
  const { alarm } = useAccount().sos;
  const { data: allSites } = useSitesQuery();
  const sites = [useSite(siteId), ...(allSites ?? [])];
  const contacts = sites.flatMap((site) => site?.adminContacts ?? []);
  const contact = contacts.find(({ id }) => id === acknowledgedBy) ?? contacts[0];
  const call = useMutation({ mutationFn: () => alarm.callPhoneNumber(contact?.phone ?? '') });
  const failureMessage = `The call did not start. Dial ${contact?.phone ?? 'the emergency number'}.`;
  const noContactMessage = allSites
    ? 'No admin number is saved.'
    : 'The admins’ numbers are not available.';
  return (
    <>
      {(call.isError || !contact) && (
        <AppText color="white" isCentered variant="captionStrong">
          {call.isError ? failureMessage : noContactMessage}
        </AppText>
      )}
      <OverlayButton
        icon={PhoneIcon}
        label={contact ? `Call ${shortenName(contact.name)}` : 'Call for help'}
        onPress={call.mutate}
      />
    </>
  );
}
