import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Fact } from '../../../components/Fact';
import { Header } from '../../../components/Header';
import { Screen, ScreenBody } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { formatDateTime } from '../../../constants/dates';
import { ROUTES } from '../../../constants/routes';
import { TEXT } from '../../../constants/text';
import { FIELDS, FIELD_LIMITS } from '../../../notebook/customer';
import { useNotebook } from '../../../notebook/NotebookProvider';
import { useCustomerForm } from '../hooks/useCustomerForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useFieldInView } from '../hooks/useFieldInView';

const ONE_LINE = {
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
};

const INPUT_PROPS = {
  name: { ...ONE_LINE, autoCapitalize: 'words' },
  phone: { ...ONE_LINE, keyboardType: 'phone-pad', maxLength: undefined },
  contact: { ...ONE_LINE, autoCapitalize: 'none' },
  consultation: { multiline: true },
  comment: { multiline: true },
};

export function CustomerEditorScreen({ navigation, route }) {
  const { records } = useNotebook();
  const [record] = useState(() =>
    records.find(({ id }) => id === route.params.id),
  );
  const inputs = useRef({});
  const focusField = field => inputs.current[field].focus();
  const form = useCustomerForm(record ?? route.params.draft, {
    onFault: focusField,
  });
  const isSaved = form.status === 'saved';
  const guard = useDiscardGuard(form.isChanged && !isSaved);
  const inView = useFieldInView();

  // Leaves only after the render that has lifted the guard.
  useEffect(() => {
    if (isSaved && record) {
      navigation.goBack();
    } else if (isSaved) {
      navigation.popTo(ROUTES.tabs, {
        screen: ROUTES.customers,
        params: { addedId: form.id },
      });
    }
  }, [isSaved, record, form.id, navigation]);

  const header = (
    <Header
      title={record ? TEXT.editor.editTitle : TEXT.editor.newTitle}
      left={
        <Button
          isCompact
          kind="plain"
          label={TEXT.cancel}
          onPress={() => navigation.goBack()}
        />
      }
      right={
        <Button
          isCompact
          isBusy={form.status !== 'editing'}
          label={TEXT.editor.save}
          onPress={form.saveCustomer}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <ScreenBody {...inView.scrollProps}>
        <Card>
          {FIELDS.map((field, index) => (
            <View
              key={field}
              onLayout={({ nativeEvent }) =>
                inView.placeField(field, nativeEvent.layout)
              }
            >
              <TextField
                ref={input => {
                  inputs.current[field] = input;
                }}
                label={TEXT.fields[field]}
                placeholder={TEXT.editor.placeholders[field]}
                value={form.draft[field]}
                limit={FIELD_LIMITS[field]}
                error={form.errors[field]}
                autoFocus={field === 'name' && !record}
                onChangeText={text => form.changeField(field, text)}
                onFocus={() => inView.followField(field)}
                onSubmitEditing={
                  INPUT_PROPS[field].multiline
                    ? undefined
                    : () => focusField(FIELDS[index + 1])
                }
                {...INPUT_PROPS[field]}
              />
            </View>
          ))}
          <Fact
            label={TEXT.fields.createdAt}
            value={formatDateTime(record?.createdAt ?? Date.now())}
          >
            {!record && (
              <AppText variant="caption" tone="softInk">
                {TEXT.editor.stampedOnSave}
              </AppText>
            )}
          </Fact>
        </Card>
      </ScreenBody>
      {guard.isAsking && (
        <Dialog
          title={TEXT.editor.discardTitle}
          confirmLabel={TEXT.editor.discard}
          cancelLabel={TEXT.editor.keepEditing}
          onConfirm={guard.discard}
          onCancel={guard.keepEditing}
        />
      )}
    </Screen>
  );
}
