import type { ComponentProps } from 'react';

import { STAFF } from '@/src/domain/staff/staff';
import { getFirstName } from '@/src/domain/text/format';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';

import { Button } from '../shared/Button';

interface CallStaffButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'isCompact' | 'isExpanded'
> {
  staffId: string;
}

export function CallStaffButton({ staffId, ...buttonProps }: CallStaffButtonProps) {
  const externalApps = useExternalApps();
  const getStaffName = useGetStaffName();
  const phone = useLiveDocument(STAFF, staffId).data?.phone;

  return (
    <Button
      {...buttonProps}
      icon={phone === null ? 'phone-slash' : 'phone'}
      label={phone === null ? 'No phone number' : `Call ${getFirstName(getStaffName(staffId))}`}
      isDisabled={!phone}
      onPress={() => (phone ? externalApps.callPhone(phone) : undefined)}
    />
  );
}
