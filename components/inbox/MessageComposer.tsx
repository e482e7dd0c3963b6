import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { BaseTextInput } from '@/components/common/BaseTextInput';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { BottomBar } from '@/components/common/Screen';
import { useColors } from '@/hooks/useColors';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/lib/tokens';
import { requiredLongText } from '@/lib/validation';
import { sendMessage } from '@/services/generated';

const schema = z.object({ text: requiredLongText });

export function MessageComposer({ recipientId }: { recipientId: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const create = useCreateRecord(sendMessage);
  const [hasSent, setHasSent] = useState(false);
  const typedText = useRef('');
  const form = useForm({
    schema,
    initialValues: { text: '' },
    onSubmit: async ({ text }, { text: submittedText }) => {
      await create({ body: { recipientId, text } });
      setHasSent(true);
      form.reset({ text: '' });
      // The input stays editable during the request, so it may already hold the start of the next message.
      typedText.current = typedText.current.replace(submittedText, '').trimStart();
      form.setValues({ text: typedText.current });
    },
  });
  const { value, onChange, error } = form.getField('text');
  const errorMessage = error ?? form.errorMessage;
  useUnsavedChangesGuard(form.isDirty);
  return (
    <BottomBar above={errorMessage !== undefined && value !== '' && <Notice tone="danger" title={errorMessage} />}>
      <View style={[styles.inputBox, { backgroundColor: colors.fill }]}>
        {/* Clearing the text remounts the input, so autoFocus keeps the keyboard open for the next message. */}
        <BaseTextInput
          multiline
          aria-label={t('inbox.message')}
          placeholder={t('inbox.messagePlaceholder')}
          value={value}
          onChange={(text) => {
            typedText.current = text;
            onChange(text);
          }}
          autoFocus={hasSent}
          readOnly={form.isLocked}
          style={styles.input}
        />
      </View>
      <Button
        compact
        label={t(form.isLocked ? 'common.retry' : 'inbox.send')}
        disabled={value.trim() === ''}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  inputBox: {
    flex: 1,
    flexDirection: 'row',
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  input: { paddingVertical: spacing.md },
});
