import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { showErrorToast } from '../../../components/ToastHost';
import { Touchable } from '../../../components/Touchable';
import { TEXT } from '../../../constants/text';
import { dialable } from '../../../notebook/phone';

/** A phone number that offers Call or Text. */
export function PhoneLink({ phone }) {
  const [isOffering, setIsOffering] = useState(false);

  // Not canOpenURL first: it can say no where dialling works.
  function handOver(scheme, failure) {
    setIsOffering(false);
    Linking.openURL(`${scheme}:${dialable(phone)}`).catch(() =>
      showErrorToast(failure),
    );
  }

  return (
    <>
      <Touchable
        accessibilityHint={TEXT.detail.phoneHint}
        style={styles.link}
        onPress={() => setIsOffering(true)}
      >
        <AppText variant="strong" tone="accent" style={styles.number}>
          {phone}
        </AppText>
      </Touchable>
      {isOffering && (
        <Sheet title={phone} onClose={() => setIsOffering(false)}>
          <Button
            label={TEXT.detail.call}
            onPress={() => handOver('tel', TEXT.detail.callFailed)}
          />
          <Button
            kind="secondary"
            label={TEXT.detail.text}
            onPress={() => handOver('sms', TEXT.detail.textFailed)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -8 },
  number: { textDecorationLine: 'underline' },
});
