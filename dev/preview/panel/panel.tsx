import {useEffect, useRef, useState, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

import {ControlClient} from 'dev/control/client';
import {PHONE_READY_EVENT, type PreviewPhone} from 'dev/preview/previewPhone';

import {GROUPS, MESSAGE_SECTIONS} from './groups';
import type {PanelSection, SectionProps} from './section';

const control = new ControlClient(location.origin);

function SectionList({sections, ...props}: {sections: PanelSection[]} & SectionProps): ReactElement {
  return (
    <div className="sections">
      {sections.map(({title, icon, isWide, Content}) => (
        <section key={title} aria-label={title} className={isWide ? 'wide' : undefined}>
          <h3>
            <span className="icon" aria-hidden>
              {icon}
            </span>
            {title}
          </h3>
          <Content {...props} />
        </section>
      ))}
    </div>
  );
}

function Preview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [{phone, startCount}, setRunningApp] = useState<{phone?: PreviewPhone; startCount: number}>({
    startCount: 0,
  });
  const [selectedGroup, setSelectedGroup] = useState(GROUPS[0]);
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
        <div role="tablist" className="row">
          {GROUPS.map(group => (
            <button
              key={group.title}
              role="tab"
              aria-selected={group === selectedGroup}
              onClick={() => setSelectedGroup(group)}>
              {group.title}
            </button>
          ))}
        </div>
        {phone && (
          <div key={startCount}>
            {/* Every tab stays mounted, so that a running check keeps its state. */}
            {GROUPS.map(group => (
              <div key={group.title} role="tabpanel" hidden={group !== selectedGroup}>
                <SectionList sections={group.sections} {...{phone, control, restartApp}} />
              </div>
            ))}
            <h2>Sent by the server</h2>
            <SectionList sections={MESSAGE_SECTIONS} {...{phone, control, restartApp}} />
          </div>
        )}
      </aside>
    </>
  );
}

createRoot(document.getElementById('preview')!).render(<Preview />);
