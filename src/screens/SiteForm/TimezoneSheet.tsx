import type { ReactElement } from 'react';

import timezoneNames from '@vvo/tzdb/time-zones-names.json';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/atoms/AppText';
import { ListRow } from '@/components/molecules/ListRow';
import { TextField } from '@/components/molecules/TextField';
import { Sheet } from '@/components/organisms/Sheet';
import { useAdapters } from '@/hooks/account/contexts';
import { formatTimezone } from '@/utils/textFormats';
import { formatTime } from '@/utils/timeFormats';

const MAX_RESULT_COUNT = 5;

function searchTimezones(searchText: string): string[] {
  const term = searchText.trim().toLowerCase();
  return timezoneNames
    .filter((name) => formatTimezone(name).toLowerCase().includes(term))
    .slice(0, MAX_RESULT_COUNT);
}

interface Props {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (timezone: string) => void;
}

export function TimezoneSheet({ isVisible, onClose, onSelect }: Props): ReactElement {
  const [searchText, setSearchText] = useState('');
  const { device } = useAdapters();
  const timezones = searchText.trim() ? searchTimezones(searchText) : [device.getTimezone()];

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Time zone">
      <TextField
        autoCorrect={false}
        label="Nearest large city"
        onChangeText={setSearchText}
        placeholder="London"
        value={searchText}
      />
      <View>
        {timezones.map((timezone) => (
          <ListRow
            key={timezone}
            onPress={() => {
              onSelect(timezone);
              onClose();
            }}
            subtitle={`It is ${formatTime(Date.now(), timezone)} there`}
            title={formatTimezone(timezone)}
          />
        ))}
      </View>
      {timezones.length === 0 && (
        <AppText color="textSecondary">
          No match. Try the capital, or a region such as Europe.
        </AppText>
      )}
    </Sheet>
  );
}
