import type { IconName } from '@/src/design-system/Icon';
import type { Tone } from '@/src/design-system/themes';
import { ACCESS_DAYS_AHEAD, ACCESS_DAYS_BACK } from '@/src/domain/clients/clientAccess';
import { OPEN_ENDED_VISIBILITY_HOURS, SHIFT_END_DELAY_MINUTES } from '@/src/domain/tracking/duty';
import { PING_INTERVAL_MINUTES } from '@/src/domain/tracking/pingSchedule';
import { LOCK_TIMEOUT_MINUTES } from '@/src/services/lock/lockTimeout';

interface NoticeSection {
  title: string;
  tone: Tone;
  items: { icon: IconName; title: string; subtitle: string }[];
}

export const NOTICE_SECTIONS: NoticeSection[] = [
  {
    title: 'Your location',
    tone: 'success',
    items: [
      {
        icon: 'location-dot',
        title: 'During a shift or a visit',
        subtitle: `It is sent every ${PING_INTERVAL_MINUTES} minutes with your battery level, and saved when you start a visit or raise an alert. Your phone shows a notice the whole time.`,
      },
      {
        icon: 'circle-stop',
        title: 'When you finish',
        subtitle: `Sharing stops when you tap End shift, or ${SHIFT_END_DELAY_MINUTES} minutes after your last visit. It carries on during an SOS.`,
      },
      {
        icon: 'moon',
        title: 'In your own time',
        subtitle: 'Nothing is sent, unless you send an SOS or say that you can’t start a visit.',
      },
    ],
  },
  {
    title: 'Who sees what',
    tone: 'info',
    items: [
      {
        icon: 'map-location-dot',
        title: 'Only managers see your location',
        subtitle: `They see where you are on shift, and can export where you have been. If your phone goes silent, your last location stays on their map until your shift was due to end, or for ${OPEN_ENDED_VISIBILITY_HOURS} hours during a visit or an SOS.`,
      },
      {
        icon: 'user-tie',
        title: 'Managers see your work',
        subtitle:
          'Your contact details, visits, logs, alerts, availability, hours and messages to Management.',
      },
      {
        icon: 'user-group',
        title: 'Colleagues see very little',
        subtitle: 'Your name and role, and your logs and notes about clients you both look after.',
      },
      {
        icon: 'comments',
        title: 'Private messages',
        subtitle: 'Only your account and the other person’s can open them.',
      },
    ],
  },
  {
    title: 'How it is kept safe',
    tone: 'purple',
    items: [
      {
        icon: 'mobile-screen',
        title: 'On your phone',
        subtitle: `Records are encrypted and are wiped when you sign out. Carers have only their clients from the last ${ACCESS_DAYS_BACK} days and the next ${ACCESS_DAYS_AHEAD}.`,
      },
      {
        icon: 'lock',
        title: 'Behind your passcode',
        subtitle: `Homeround locks after ${LOCK_TIMEOUT_MINUTES} minutes away. It never sees your face, fingerprint or passcode.`,
      },
      {
        icon: 'cloud',
        title: 'No adverts or analytics',
        subtitle: 'Google stores the records for your agency, signs you in and draws the maps.',
      },
    ],
  },
  {
    title: 'Your rights',
    tone: 'teal',
    items: [
      {
        icon: 'file-lines',
        title: 'See it or correct it',
        subtitle:
          'Your agency is responsible for your data. Ask a manager for a copy, to correct or delete something, or to object to how it is used.',
      },
      {
        icon: 'scale-balanced',
        title: 'Make a complaint',
        subtitle:
          'Tell your agency first. In the UK you can also go to the Information Commissioner’s Office at ico.org.uk.',
      },
    ],
  },
];
