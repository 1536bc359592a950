import { MAX_NAME_LENGTH } from '@/domain/design/constants';
import { i18n } from '@/i18n/instance';

import { useDesignsStore } from './designsStore';

function getNumberSuffix(number: number): string {
  return number === 1 ? '' : ` ${number}`;
}

/** "Villa", then "Villa 2". A long name is shortened to leave room for the suffix. */
export function createUniqueName(baseName: string, getSuffix = getNumberSuffix): string {
  const takenNames = new Set(useDesignsStore.getState().summaries.map((summary) => summary.name));
  for (let number = 1; ; number += 1) {
    const suffix = getSuffix(number);
    const shortenedName = baseName.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
    const name = shortenedName.trimEnd() + suffix;
    if (!takenNames.has(name)) return name;
  }
}

/** "Villa (copy)", then "Villa (copy 2)". */
export function createCopyName(name: string): string {
  return createUniqueName(name, (number) => ` (${i18n.t('designs.copy')}${getNumberSuffix(number)})`);
}
