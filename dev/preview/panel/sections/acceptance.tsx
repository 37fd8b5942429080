import {useState, type ReactElement} from 'react';

import type {StartingState} from 'dev/acceptance/types';

import {CHECKS, type Check} from '../acceptance/checks';
import {setUpCheck} from '../acceptance/setUpCheck';
import {ActionRow} from '../controls';
import type {PanelSection, SectionProps} from '../section';

interface RunningCheck {
  check: Check;
  state: StartingState;
}

function CheckCard({check, state, ...props}: RunningCheck & SectionProps): ReactElement {
  return (
    <article aria-label={`Check ${check.number}`}>
      <h4>
        {check.number}. {check.title}
      </h4>
      <p>{check.startingState}</p>
      <ol>
        {check.steps.map((step, index) => (
          <li key={index}>
            {typeof step === 'string' ? (
              step
            ) : (
              <ActionRow
                actions={[
                  {
                    label: step.label,
                    async run() {
                      await step.run({...props, ...state});
                      return 'Done.';
                    },
                  },
                ]}
              />
            )}
          </li>
        ))}
      </ol>
      <p className="expected">Expect: {check.expected}</p>
    </article>
  );
}

function AcceptanceControls(props: SectionProps): ReactElement {
  const [runningCheck, setRunningCheck] = useState<RunningCheck | null>(null);
  return (
    <>
      <p>
        Each button signs in to a new organisation in that check’s starting state. The demo keeps its data.
      </p>
      <ActionRow
        actions={CHECKS.map(check => ({
          label: `${check.number}. ${check.title}`,
          isSelected: check === runningCheck?.check,
          async run() {
            setRunningCheck(null);
            setRunningCheck({check, state: await setUpCheck(check, props)});
          },
        }))}
      />
      {runningCheck && <CheckCard {...runningCheck} {...props} />}
    </>
  );
}

export const section: PanelSection = {
  title: 'Acceptance checks',
  icon: 'checklist',
  isWide: true,
  Content: AcceptanceControls,
};
