import { common } from './common';
import { contacts } from './contacts';
import { events } from './events';
import { imports } from './imports';
import { onboarding } from './onboarding';
import { packs } from './packs';
import { people } from './people';
import { personForm } from './personForm';
import { practice } from './practice';
import { swap } from './swap';
import { you } from './you';

export const en = {
  common,
  contacts,
  events,
  imports,
  onboarding,
  packs,
  people,
  personForm,
  practice,
  swap,
  you,
};
