import { Fragment, memo, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFormat } from '../../lib/format/useFormat';
import { color, radius, space } from '../../lib/theme/tokens';
import { clockOf, dayOf, deviceWall } from '../../supabase/functions/_shared/rules/wallTime';
import { PrivatePicture } from '../safety/PrivatePicture';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

const sentOn = (message) => message && dayOf(deviceWall(message.createdAt));

function Bubble({ message: { body, imagePath, fromStaff, senderName, createdAt }, ours }) {
  const { t } = useTranslation();
  const staffName = senderName ? t('support.staffName', { name: senderName }) : t('common.team');
  const signature = [fromStaff ? staffName : !ours && senderName, clockOf(deviceWall(createdAt))];
  return (
    <Column gap="xs" style={ours ? styles.right : styles.left}>
      {imagePath && (
        <PrivatePicture
          bucket="support"
          path={imagePath}
          name={t('support.picture')}
          contentFit="cover"
          style={styles.picture}
        />
      )}
      {Boolean(body) && (
        <View style={[styles.bubble, ours ? styles.ours : styles.theirs]}>
          <Text selectable tone={ours ? 'page' : 'text'}>
            {body}
          </Text>
        </View>
      )}
      <Text variant="label" tone="secondary">
        {signature.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}

/** A thread's bubbles under their days, the reader's side on the right. It keeps the end of `scrollRef` in view. */
export const Messages = memo(function Messages({ messages, asStaff = false, scrollRef }) {
  const format = useFormat();
  const showLatest = useCallback(() => scrollRef.current?.scrollToEnd({ animated: false }), [scrollRef]);

  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', showLatest);
    return () => keyboard.remove();
  }, [showLatest]);

  return (
    <Column gap="m" role="log" onLayout={showLatest}>
      {messages.map((message, index) => (
        <Fragment key={message.id}>
          {sentOn(message) !== sentOn(messages[index - 1]) && (
            <Text variant="caps" tone="secondary" centred>
              {format.dayHeading(deviceWall(message.createdAt))}
            </Text>
          )}
          <Bubble message={message} ours={message.fromStaff === asStaff} />
        </Fragment>
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  picture: { width: 220, height: 165 },
  bubble: { maxWidth: '80%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.card },
  ours: { backgroundColor: color.link, borderBottomRightRadius: space.xs },
  theirs: {
    backgroundColor: color.card,
    borderWidth: 1,
    borderColor: color.hairline,
    borderBottomLeftRadius: space.xs,
  },
});
