import type {NoteSection} from 'domain/notebooks/types';
import type {Appearance} from 'src/theme';

export const SECTION_APPEARANCE: Record<NoteSection, Appearance> = {
  serial: {icon: 'tag', tone: 'neutral'},
  firmware: {icon: 'memory', tone: 'hydro'},
  wiring: {icon: 'cable', tone: 'wind'},
  access: {icon: 'key', tone: 'accent'},
  quirk: {icon: 'lightbulb', tone: 'warning'},
  general: {icon: 'notes', tone: 'info'},
};

/** What belongs in each section. */
export const SECTION_PROMPTS: Record<NoteSection, string> = {
  serial: 'As printed on the nameplate',
  firmware: 'The version that is installed',
  wiring: 'Circuits, isolators and string layout',
  access: 'Keys, codes and who to call',
  quirk: 'Odd behaviour that the next person should know',
  general: 'Anything else worth keeping',
};
