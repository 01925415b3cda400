import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
/** The bezel and the margin around it, above and below together. */
const VERTICAL_PADDING = 64;

const wideWindowQuery = window.matchMedia('(min-width: 600px)');

export function isFrameRequired(): boolean {
  return wideWindowQuery.matches;
}

/** The app runs in another document when framed, so it cannot move in or out without a reload. */
export function reloadOnFrameChange(): void {
  wideWindowQuery.addEventListener('change', () => window.location.reload());
}

function StatusIcons(): ReactElement {
  return (
    <svg width="76" height="13" viewBox="0 0 76 13" fill="currentColor">
      {[4, 6.5, 9, 12].map((barHeight, index) => (
        <rect key={index} x={index * 5} y={12.5 - barHeight} width="3" height={barHeight} rx="1" />
      ))}
      <path d="M33.5 12.5l-2.7-2.9a3.9 3.9 0 0 1 5.4 0z" />
      <g fill="none" stroke="currentColor">
        <path d="M26 4.6a11 11 0 0 1 15 0M28.8 7.6a6.9 6.9 0 0 1 9.4 0" strokeWidth="2" />
        <rect x="49.5" y="0.5" width="23" height="12" rx="3.5" opacity="0.5" />
      </g>
      <rect x="51.5" y="2.5" width="19" height="8" rx="2" />
      <rect x="74" y="4.5" width="1.5" height="4" rx="0.75" opacity="0.5" />
    </svg>
  );
}

/** An iframe gives the app a phone-sized window, which modals and `useWindowDimensions` use. */
export function PhoneFrame(): ReactElement {
  const { height } = useWindowDimensions();
  const scale = Math.min(1, height / (SCREEN_HEIGHT + VERTICAL_PADDING));
  return (
    <main className="frame-page">
      <div className="phone" style={{ width: SCREEN_WIDTH, height: SCREEN_HEIGHT, scale }}>
        <iframe title="Riffle" src={window.location.pathname + window.location.search} />
        <div className="status-bar" aria-hidden>
          <span>9:41</span>
          <StatusIcons />
        </div>
        <div className="camera-cutout" />
        <div className="home-indicator" />
      </div>
    </main>
  );
}
