import { useState, type ReactElement } from 'react';
import { SAN_FRANCISCO } from '../../test/fakes/fakeLocationSource';
import type { FakeDevice } from '../fakes/fakeDevice';
import { ActionButton } from './ActionButton';
import { scanCode, setLocation, speakText } from './deviceInput';

interface InputRowProps {
  label: string;
  buttonLabel: string;
  defaultValue: string;
  onSubmit: (text: string) => unknown;
}

function InputRow({ label, buttonLabel, defaultValue, onSubmit }: InputRowProps): ReactElement {
  const [text, setText] = useState(defaultValue);
  return (
    <div className="row">
      <span className="label">{label}</span>
      <input type="text" aria-label={label} value={text} onChange={event => setText(event.target.value)} />
      <ActionButton label={buttonLabel} onClick={() => onSubmit(text.trim())} />
    </div>
  );
}

export function InputSection({ device }: { device: FakeDevice }): ReactElement {
  return (
    <section aria-label="Camera, microphone and location">
      <h2>Camera, microphone and location</h2>
      <InputRow label="Code" buttonLabel="Scan" defaultValue="417011581013" onSubmit={text => scanCode(device, text)} />
      <InputRow
        label="Speech"
        buttonLabel="Speak"
        defaultValue="copy paper"
        onSubmit={text => speakText(device, text)}
      />
      <InputRow
        label="Location"
        buttonLabel="Set"
        defaultValue={`${SAN_FRANCISCO.lat}, ${SAN_FRANCISCO.lng}`}
        onSubmit={text => setLocation(device, text)}
      />
    </section>
  );
}
