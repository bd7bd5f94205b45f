import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { SPACING } from '@/ui/theme';

import { GpsBanner } from './GpsBanner';
import type { LocationInput } from './useLocationInput';

export function LocationCard({ input }: { input: LocationInput }): ReactElement {
  const isLocating = input.gpsStatus === 'locating';
  return (
    <Card>
      <GpsBanner status={input.gpsStatus} />
      <View style={{ gap: SPACING.xs }}>
        <TextField
          label="Latitude, longitude"
          placeholder="e.g. 51.507, −0.128"
          value={input.text}
          error={input.error}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          selectTextOnFocus
          onChangeText={input.changeText}
        />
        <Chip
          icon={LocateFixed}
          label={isLocating ? 'Finding your position…' : 'Use my location'}
          disabled={isLocating}
          onPress={() => void input.fillFromGps()}
        />
        <Text variant="caption" color="textMuted" isCentered>
          Used only for sun and moon times.
        </Text>
      </View>
    </Card>
  );
}
