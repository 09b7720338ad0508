import { messageBodyField } from '@fairpace/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Column,
  FilterChip,
  IconButton,
  Menu,
  Row,
  SurfaceColorContext,
  useBreakpoint,
} from '@/components/common';
import { FormError, OutlinedInput } from '@/components/forms';
import { radii, spacing } from '@/theme';

export interface MessageDraft {
  body: string;
  /** The key of the template that `body` comes from. */
  template?: string;
}

interface MessageComposerProps {
  /** The input's label and placeholder. */
  label: string;
  /** Each is sent with one press. */
  templates: readonly MessageDraft[];
  /** On rejection, the composer shows the error and keeps the typed text. */
  onSend: (draft: MessageDraft) => Promise<unknown>;
  /** With `onChangeText`, keeps unsent text while the composer is unmounted. */
  initialText?: string;
  onChangeText?: (text: string) => void;
}

/** A mouse cannot swipe to chips that overflow, so a wide screen has the rest in a menu. */
const WIDE_SCREEN_CHIP_COUNT = 2;

/** Brings its own side padding, so that the templates scroll from edge to edge. */
export default function MessageComposer({
  label,
  templates,
  onSend,
  initialText = '',
  onChangeText,
}: MessageComposerProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const [text, setText] = useState(initialText);
  const [isSending, setIsSending] = useState(false);
  const [sendError, setSendError] = useState<unknown>(null);
  const body = messageBodyField.safeParse(text);

  useEffect(() => {
    onChangeText?.(text);
  }, [onChangeText, text]);

  async function sendDraft(draft: MessageDraft): Promise<boolean> {
    if (isSending) return false;
    setIsSending(true);
    setSendError(null);
    try {
      await onSend(draft);
      return true;
    } catch (error) {
      setSendError(error);
      return false;
    } finally {
      setIsSending(false);
    }
  }

  async function sendText(): Promise<void> {
    if (!body.success || !(await sendDraft({ body: body.data }))) return;
    // Keeps whatever was typed during the request.
    setText((currentText) => currentText.replace(text, ''));
  }

  return (
    <Column gap="xs" style={styles.composer}>
      <FormError error={sendError} />
      <Row style={styles.templateBar}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.templates}
        >
          {(isCompact ? templates : templates.slice(0, WIDE_SCREEN_CHIP_COUNT)).map((draft) => (
            <FilterChip key={draft.body} label={draft.body} onPress={() => sendDraft(draft)} />
          ))}
        </ScrollView>
        {!isCompact && (
          <Menu
            label="All ready-made messages"
            items={templates.map((draft) => ({
              label: draft.body,
              onPress: () => sendDraft(draft),
            }))}
          />
        )}
      </Row>
      <Row align="flex-start">
        <SurfaceColorContext value="surface">
          <OutlinedInput
            label={label}
            isLabelHidden
            placeholder={label}
            value={text}
            errorMessage={text.trim() === '' ? undefined : body.error?.issues[0]?.message}
            enterKeyHint="send"
            blurOnSubmit={false}
            onChangeText={setText}
            onSubmitEditing={sendText}
            outlineStyle={styles.outline}
            style={styles.input}
          />
        </SurfaceColorContext>
        <IconButton
          icon="send"
          label="Send"
          variant="primary"
          isBusy={isSending}
          isDisabled={!body.success && !isSending}
          onPress={sendText}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.lg },
  templateBar: { gap: 0, marginHorizontal: -spacing.lg },
  templates: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  input: { flex: 1 },
  outline: { borderRadius: radii.pill },
});
