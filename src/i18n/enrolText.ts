/** Why a miner could not be added or edited, as sentences. */
import type { EnrolFailure } from '@pitlamp/core/discovery/enrol';
import type { FormProblem } from '@pitlamp/core/discovery/forms';
import { MAX_NAME_LENGTH } from '@pitlamp/core/fleet/model';
import { t } from 'i18next';

import { fleetFailureText, minerFailureText } from '@/i18n/failures';

export const formProblemText = (problem: FormProblem): string =>
  t(`addMiner.problem.${problem}`, { maxNameLength: MAX_NAME_LENGTH });

export const enrolFailureText = (failure: EnrolFailure) =>
  failure.by === 'fleet' ? fleetFailureText(failure) : minerFailureText(failure);
