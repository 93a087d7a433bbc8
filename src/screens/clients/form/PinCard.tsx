import { useWatch } from 'react-hook-form';

import { Button } from '@/src/components/shared/Button';
import { Card } from '@/src/components/shared/Card';
import { Divider } from '@/src/components/shared/Divider';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import { Column, Row } from '@/src/design-system/layout';
import { DEFAULT_GEOFENCE_METERS } from '@/src/domain/clients/client';
import { clientDetailsSchema } from '@/src/domain/clients/clientDetails';

import type { ClientFieldsProps } from './clientFormValues';
import { describePinState } from './describePinState';
import { OwnPositionButton } from './OwnPositionButton';
import { PinMap } from './PinMap';
import type { PinEditor } from './useClientPin';

/** While the typed distance is invalid, the map draws the default geofence. */
const radiusSchema = clientDetailsSchema.shape.geofenceMeters.catch(DEFAULT_GEOFENCE_METERS);

/** The map with the client's pin and geofence, the origin of the pin, and the ways to move it. */
export function PinCard({ control, editor }: ClientFieldsProps & { editor: PinEditor }) {
  const radiusMeters = radiusSchema.parse(useWatch({ control, name: 'geofenceMeters' }));
  const { icon, tone, title, instruction } = describePinState(editor);

  return (
    <Card padding="none" gap="none">
      <PinMap editor={editor} radiusMeters={radiusMeters} />
      <Column padding="md" aria-live="polite">
        <ListItem
          isCompact
          leading={<IconCircle size="small" icon={icon} tone={tone} />}
          title={title}
          subtitle={instruction}
        />
      </Column>
      <Divider />
      <Row justify="space-around" wrap>
        <PinActions editor={editor} />
      </Row>
    </Card>
  );
}

function PinActions({ editor }: { editor: PinEditor }) {
  const { status, position } = editor;
  if (status === 'address_changed' && position) {
    return (
      <>
        <Button variant="text" label="Keep this pin" onPress={() => editor.placePin(position)} />
        <Button variant="text" label="Find new address" onPress={editor.discardPin} />
      </>
    );
  }

  return (
    <>
      <OwnPositionButton onPosition={editor.placePin} />
      {status === 'lookup_failed' && (
        <Button
          variant="text"
          icon="arrows-rotate"
          label="Try again"
          onPress={editor.retryLookup}
        />
      )}
      {editor.isEdited && (
        <Button variant="text" icon="rotate-left" label="Undo" onPress={editor.resetPin} />
      )}
    </>
  );
}
