import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { ChoiceChips } from '@/src/components/form/ChoiceChips';
import { Field } from '@/src/components/form/Field';
import { LabeledSwitch } from '@/src/components/form/LabeledSwitch';
import { Button } from '@/src/components/shared/Button';
import type { Option } from '@/src/components/shared/option';
import { SegmentedControl } from '@/src/components/shared/SegmentedControl';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { useTheme } from '@/src/design-system/useTheme';

import type { Controls, ControlsStore } from './controls';
import { POSITION_PRESETS, type PositionPresetName } from './positionPresets';

const POSITION_OPTIONS = Object.entries(POSITION_PRESETS).map(([name, { label }]) => ({
  value: name as PositionPresetName,
  label,
}));

const CONNECTION_OPTIONS: Option<Controls['connection']>[] = [
  { value: 'online', label: 'Online' },
  { value: 'offline', label: 'Offline' },
  { value: 'unreachable', label: 'No internet' },
];

const NOTIFICATION_OPTIONS: Option<Controls['notificationPermission']>[] = [
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Blocked' },
  { value: 'undetermined', label: 'Not asked' },
];

const BACKGROUND_DURATIONS_MINUTES = [1, 6];

/** Matches the breakpoint in preview.css. */
const WIDE_WINDOW_MIN_WIDTH = 860;

interface ControlPanelProps {
  store: ControlsStore;
  onSimulateBackground: (durationMinutes: number) => void;
}

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** Shown beside the phone, or behind a handle in a narrow window. */
export function ControlPanel(props: ControlPanelProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isWide = useSyncExternalStore(
    subscribeToResize,
    () => window.innerWidth >= WIDE_WINDOW_MIN_WIDTH,
  );

  return (
    <div className="panel-drawer">
      <button
        className="panel-handle"
        aria-label="Phone controls"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        {isExpanded ? '›' : '‹'}
      </button>
      {(isWide || isExpanded) && (
        <div className="panel-content">
          <ControlFields {...props} />
        </div>
      )}
    </div>
  );
}

function ControlFields({ store, onSimulateBackground }: ControlPanelProps) {
  const { colors } = useTheme();
  const controls = useStore(store);

  return (
    <Column gap="xl" padding="xl" style={{ backgroundColor: colors.background }}>
      <Column gap="xs">
        <Text variant="title">Phone controls</Text>
        <Text variant="meta">
          Each tab is a separate phone. Open two to be a carer and a manager at once.
        </Text>
      </Column>
      <ChoiceChips
        label="Position"
        hint="Measured from the client of the open visit, or else the next one."
        options={POSITION_OPTIONS}
        value={controls.position}
        onChange={(position: PositionPresetName) => store.setState({ position })}
      />
      <Field label="Connection">
        <SegmentedControl
          aria-label="Connection"
          options={CONNECTION_OPTIONS}
          value={controls.connection}
          onChange={(connection) => store.setState({ connection })}
        />
      </Field>
      <Field label="Time in the background" hint="The app locks after 5 minutes.">
        <Row gap="sm">
          {BACKGROUND_DURATIONS_MINUTES.map((minutes) => (
            <Button
              key={minutes}
              isCompact
              isExpanded
              variant="secondary"
              icon="moon"
              label={`${minutes} min`}
              onPress={() => onSimulateBackground(minutes)}
            />
          ))}
        </Row>
      </Field>
      <Field label="Notifications">
        <SegmentedControl
          aria-label="Notifications"
          options={NOTIFICATION_OPTIONS}
          value={controls.notificationPermission}
          onChange={(notificationPermission) => store.setState({ notificationPermission })}
        />
      </Field>
      <LabeledSwitch
        label="Phone has a passcode"
        value={controls.hasPasscode}
        onChange={(hasPasscode) => store.setState({ hasPasscode })}
      />
    </Column>
  );
}
