import { describe, expect, it, jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { IsLockedContext } from '@/src/context/LockContext';

import { ErrorAnnouncement } from '../ErrorAnnouncement';

const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

describe('ErrorAnnouncement', () => {
  it('announces the message on iOS only', async () => {
    const expectedCalls = Platform.OS === 'ios' ? [['Enter a name', { queue: true }]] : [];

    await render(<ErrorAnnouncement message="Enter a name" />);

    expect(announceSpy.mock.calls).toEqual(expectedCalls);
  });

  it('announces nothing while the app is locked', async () => {
    await render(
      <IsLockedContext value>
        <ErrorAnnouncement message="Enter a name" />
      </IsLockedContext>,
    );

    expect(announceSpy).not.toHaveBeenCalled();
  });
});
