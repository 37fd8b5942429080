import {useEffect, useRef, useState, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

import {ControlClient} from 'dev/control/client';
import {PHONE_READY_EVENT, type PreviewPhone} from 'dev/preview/previewPhone';

import type {PanelSection} from './section';

const SECTIONS = Object.values(
  import.meta.glob<PanelSection>('./sections/*.tsx', {eager: true, import: 'section'}),
).sort((first, second) => first.order - second.order);
const control = new ControlClient(location.origin);

function Preview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [{phone, startCount}, setRunningApp] = useState<{phone?: PreviewPhone; startCount: number}>({
    startCount: 0,
  });
  useEffect(() => {
    const connectPhone = (): void =>
      setRunningApp(previous => ({
        phone: frameRef.current?.contentWindow?.previewPhone,
        startCount: previous.startCount + 1,
      }));
    window.addEventListener(PHONE_READY_EVENT, connectPhone);
    return () => window.removeEventListener(PHONE_READY_EVENT, connectPhone);
  }, []);
  const restartApp = (): void => frameRef.current?.contentWindow?.location.reload();

  return (
    <>
      <div className="phone">
        <iframe ref={frameRef} title="Fieldwatt" src="/phone.html" allow="clipboard-write" />
      </div>
      <aside>
        <header>
          <h1>Fieldwatt preview</h1>
          <p>The app runs against local emulators. These controls are not part of a release.</p>
        </header>
        <div className="sections" key={startCount}>
          {phone &&
            SECTIONS.map(({title, icon, Content}) => (
              <section key={title} aria-label={title}>
                <h2>
                  <span className="icon" aria-hidden>
                    {icon}
                  </span>
                  {title}
                </h2>
                <Content phone={phone} control={control} restartApp={restartApp} />
              </section>
            ))}
        </div>
      </aside>
    </>
  );
}

createRoot(document.getElementById('preview')!).render(<Preview />);
