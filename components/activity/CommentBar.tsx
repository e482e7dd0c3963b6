import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { BaseTextInput } from '@/components/common/BaseTextInput';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { StickyBar } from '@/components/common/StickyBar';
import { useCommentDraft } from '@/hooks/activity/useCommentDraft';
import { useColors } from '@/hooks/useColors';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/lib/tokens';
import { requiredLongText } from '@/lib/validation';
import { createOrderComment } from '@/services/generated';

const schema = z.object({ text: requiredLongText });

export function CommentBar({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const create = useCreateRecord(createOrderComment);
  const { initialText, saveDraft } = useCommentDraft(orderId);
  const form = useForm({
    schema,
    initialValues: { text: initialText },
    onSubmit: async (body) => {
      await create({ path: { id: orderId }, body });
      saveDraft('');
      form.reset({ text: '' });
    },
  });
  const field = form.getField('text');
  const isBlank = field.value.trim() === '';
  const error = field.error ?? form.errorMessage;
  return (
    <StickyBar above={error && !isBlank ? <Notice tone="danger" title={error} /> : null}>
      <View style={[styles.box, { backgroundColor: colors.fill }]}>
        <BaseTextInput
          aria-label={t('activity.comment')}
          placeholder={t('activity.commentPlaceholder')}
          value={field.value}
          onChange={(text) => {
            field.onChange(text);
            saveDraft(text);
          }}
          readOnly={form.isLocked}
          multiline
          style={styles.input}
        />
      </View>
      <Button
        compact
        label={t(form.isLocked ? 'common.retry' : 'activity.send')}
        disabled={isBlank}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </StickyBar>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  input: { maxHeight: 120, paddingVertical: spacing.md },
});
