import type { ReactElement } from 'react';

import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

interface FramePickerProps {
  startedFrameCount: number;
  confirmedFrameCount: number;
  frameNumber: number | null;
  onPick: (frameNumber: number) => void;
}

export function FramePicker(props: FramePickerProps): ReactElement | null {
  const { startedFrameCount, confirmedFrameCount, frameNumber, onPick } = props;
  if (startedFrameCount === 0) return null;
  const options = Array.from({ length: startedFrameCount }, (_, index) => ({
    value: `${index + 1}`,
    label: `${index + 1}`,
  }));
  return (
    <Section title="Pick the best frame">
      <Card>
        <Text variant="caption" color="textMuted">
          Review the photos on your camera. The first one of this sweep is frame 1.
          {startedFrameCount > confirmedFrameCount &&
            ` Frame ${startedFrameCount} wasn’t confirmed, so your camera may not have it.`}
        </Text>
        <ChipGroup
          label="Best frame"
          options={options}
          selection={frameNumber?.toString() ?? null}
          onSelect={(value) => onPick(Number(value))}
        />
      </Card>
    </Section>
  );
}
