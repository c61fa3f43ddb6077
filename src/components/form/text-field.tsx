import { normalizeTime } from "@remada/core/input/typed-values";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInputProps } from "react-native";

import { FieldFrame, Input, InputBox } from "@/components/ui/field";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useFormField } from "@/hooks/use-schema-form";

type TextFieldProps = TextInputProps & {
  name: string;
  label: string;
  hint?: string;
  /** Rewrites the text when the field loses focus. */
  normalize?: (text: string) => string;
  accessory?: ReactNode;
};

export function TextField({
  name,
  label,
  hint,
  normalize,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { value, error, setValue, markTouched, registerInput } = useFormField<string>(name);

  function handleBlur(): void {
    if (normalize) setValue(normalize(value));
    markTouched();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox hasError={error !== undefined}>
        <Input
          ref={registerInput}
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={setValue}
          onBlur={handleBlur}
          {...inputProps}
        />
        {accessory}
      </InputBox>
    </FieldFrame>
  );
}

type FieldAccessoryProps = { label: string; icon: IconName; onPress: () => void };

export function FieldAccessory({ label, icon, onPress }: FieldAccessoryProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.accessory}>
      <Icon name={icon} />
    </Touchable>
  );
}

export function EmailField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <FieldAccessory
          label={t(isRevealed ? "form.hidePassword" : "form.showPassword")}
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

/** A Rio time typed as digits: "730" becomes 07:30. */
export function TimeField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="numeric"
      hint={t("form.timeHint")}
      normalize={normalizeTime}
      selectTextOnFocus
      {...props}
    />
  );
}

export function IntegerField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="numeric" selectTextOnFocus {...props} />;
}

const styles = StyleSheet.create({ accessory: { alignItems: "center" } });
