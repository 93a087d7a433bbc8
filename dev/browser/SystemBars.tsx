import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { ControlsStore } from './controls';

const CLOCK_INTERVAL_MS = 500;
const SIGNAL_BAR_HEIGHTS = [4, 6.5, 9, 12];

interface SystemBarsProps {
  controlsStore: ControlsStore;
  getTimeText: () => string;
}

function buildStatusBarSvg(width: number, timeText: string, hasSignal: boolean): string {
  const signalBars = SIGNAL_BAR_HEIGHTS.map(
    (height, index) =>
      `<rect x="${index * 5}" y="${16 - height}" width="3.2" height="${height}" rx="1"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="20">
    <text x="34" y="15.5" font-family="system-ui, sans-serif" font-size="15" font-weight="600">${timeText}</text>
    <g transform="translate(${width - 84})">
      <g opacity="${hasSignal ? 1 : 0.25}">${signalBars.join('')}</g>
      <rect x="27.5" y="4.5" width="23" height="11" rx="3.5" fill="none" stroke="black" opacity="0.5"/>
      <rect x="29.5" y="6.5" width="15" height="7" rx="1.8"/>
      <rect x="52" y="8" width="1.5" height="4" rx="0.75" opacity="0.5"/>
    </g>
  </svg>`;
}

/** The phone's status bar and home indicator. The status bar is a mask over a backdrop filter. */
export function SystemBars({ controlsStore, getTimeText }: SystemBarsProps) {
  const { width } = useWindowDimensions();
  const hasSignal = useStore(controlsStore, ({ connection }) => connection !== 'offline');
  const [timeText, setTimeText] = useState(getTimeText);

  useEffect(() => {
    const interval = setInterval(() => setTimeText(getTimeText()), CLOCK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [getTimeText]);

  const svg = buildStatusBarSvg(width, timeText, hasSignal);
  return (
    <>
      <div
        className="status-bar"
        style={{ maskImage: `url("data:image/svg+xml,${encodeURIComponent(svg)}")` }}
      />
      <div className="home-indicator" />
    </>
  );
}
