import type {CSSProperties, ReactElement} from 'react';
import {useStore} from 'zustand';

import type {SimulatedPhone} from '../adapters/SimulatedPhone';

interface LockScreenProps {
  phone: SimulatedPhone;
  style: CSSProperties;
}

/** Covers the app while it is in the background, and lists its notifications. */
export function LockScreen({
  phone,
  style,
}: LockScreenProps): ReactElement | null {
  const {isForeground} = useStore(phone.store);
  return isForeground ? null : (
    <div className="lock-screen" style={style}>
      <time>9:41</time>
      {phone.getNotifications().map(({title, body, action}) => (
        <article key={title + body}>
          <strong>{title}</strong>
          <p>{body}</p>
          {action && (
            <button onClick={() => phone.pressAction(action.id)}>
              {action.label}
            </button>
          )}
        </article>
      ))}
      <button onClick={() => phone.setForeground(true)}>Open Leadline</button>
    </div>
  );
}
