// A phone's body around a screen of 390 by 844 points, scaled to fit the page.
import { useEffect, useRef, type ReactNode } from 'react';
import { simulatorStore, useSimulator } from '../simulatorStore';
import { useFitScale } from './useFitScale';
import './phone.css';

const SCREEN_SIZES = {
  landscape: { width: 844, height: 390 },
  portrait: { width: 390, height: 844 },
};
const BEZEL_WIDTH = 16;
const SHAKE_KEYFRAMES = { rotate: ['0deg', '0.35deg', '-0.35deg', '0deg'] };
const SHAKE_TIMING = { duration: 90, iterations: 4 };

interface PhoneOutlineProps {
  children: ReactNode;
}

export default function PhoneOutline({ children }: PhoneOutlineProps) {
  const orientation = useSimulator(state => state.orientation);
  const isInBackground = useSimulator(state => state.appState === 'background');
  const vibrationCount = useSimulator(state => state.vibrationCount);
  const containerRef = useRef<HTMLDivElement>(null);
  const phoneRef = useRef<HTMLDivElement>(null);
  const screenSize = SCREEN_SIZES[orientation];
  const scale = useFitScale(
    containerRef,
    screenSize.width + 2 * BEZEL_WIDTH,
    screenSize.height + 2 * BEZEL_WIDTH
  );

  useEffect(() => {
    if (vibrationCount > 0)
      phoneRef.current!.animate(SHAKE_KEYFRAMES, SHAKE_TIMING);
  }, [vibrationCount]);

  return (
    <div ref={containerRef} className="phone-container">
      <div
        ref={phoneRef}
        className={`phone ${orientation}`}
        style={{ padding: BEZEL_WIDTH, scale }}
      >
        <div className="screen" style={screenSize}>
          <div inert={isInBackground}>{children}</div>
          {isInBackground && (
            <div className="screen-cover">
              <strong>Gapwise is in the background</strong>
              <p>The panel stands in for the phone’s settings.</p>
              <button
                onClick={() =>
                  simulatorStore.setState({ appState: 'foreground' })
                }
              >
                Return to Gapwise
              </button>
            </div>
          )}
        </div>
      </div>
    </div>
  );
}
