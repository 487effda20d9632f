import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import type { Pose } from '../services/pose';
import { DEVICES, geometryOf, type Posture } from './posture';

const AT_FIRST: Posture = {
  device: 'Pixel Fold',
  opening: 'Fold',
  rotated: false,
  split: false,
  share: 0.5,
  largeText: false,
};

/** The running app in a frame that folds, turns and splits, and never reloads. */
function Postures() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [posture, setPosture] = useState(AT_FIRST);
  const change = (patch: Partial<Posture>) =>
    setPosture({ ...posture, ...patch });
  const { screen, window, fold } = geometryOf(posture);

  useEffect(() => {
    const pose: Partial<Pose> = { fold, fontScale: posture.largeText ? 2 : 1 };
    frame.current?.contentWindow?.postMessage({ pose });
  });

  const toggle = (label: string, key: 'rotated' | 'split' | 'largeText') => (
    <button
      aria-pressed={posture[key]}
      onClick={() => change({ [key]: !posture[key] })}
    >
      {label}
    </button>
  );

  return (
    <main>
      {/* Folding a real phone does not take the caret out of a field. */}
      <header
        onMouseDown={event =>
          event.target instanceof HTMLButtonElement && event.preventDefault()
        }
      >
        <select
          aria-label="Device"
          onChange={({ target }) =>
            change({ device: target.value as Posture['device'] })
          }
        >
          {Object.keys(DEVICES).map(device => (
            <option key={device}>{device}</option>
          ))}
        </select>
        {(['Fold', 'Unfold', 'Half-fold'] as const).map(opening => (
          <button
            key={opening}
            aria-pressed={posture.opening === opening}
            onClick={() => change({ opening })}
          >
            {opening}
          </button>
        ))}
        {toggle('Rotate', 'rotated')}
        {toggle('Split', 'split')}
        <input
          type="range"
          aria-label="Divider"
          disabled={!posture.split}
          min={0.3}
          max={0.9}
          step={0.01}
          value={posture.share}
          onChange={({ target }) => change({ share: target.valueAsNumber })}
        />
        {toggle('Large text', 'largeText')}
        <output>
          {window.width} × {window.height} dp
        </output>
      </header>
      <div className="device" style={screen}>
        <iframe ref={frame} title="Lastdrop" src="/?sample" style={window} />
        {fold && (
          <div
            className="hinge"
            style={{
              left: fold.x,
              top: fold.y,
              width: fold.width,
              height: fold.height,
            }}
          />
        )}
      </div>
    </main>
  );
}

createRoot(document.getElementById('root') ?? document.body).render(
  <Postures />,
);
