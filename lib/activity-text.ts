import i18next, { t } from 'i18next';

import type { ActivityEntryRead } from '@/services/generated';

export interface ActivityText {
  sentence: string;
  /** The reason or comment that the user gave, unless `sentence` includes it. */
  quote: string | undefined;
}

/** Describes a change in the reader's language. A withheld parameter is null, which rules out the priced sentence. */
export function describeActivity({ code, params }: Pick<ActivityEntryRead, 'code' | 'params'>): ActivityText {
  const key = `activityEvents.${code}`;
  const isPriced = i18next.exists(`${key}_priced`) && !Object.values(params).includes(null);
  const sentence = t(isPriced ? `${key}_priced` : key, { replace: params, defaultValue: t('activity.unknownChange') });
  const quote = [params.reason, params.comment].find(
    (text): text is string => typeof text === 'string' && !sentence.includes(text),
  );
  return { sentence, quote };
}
