import { MAX_SEARCH_LENGTH } from "@remada/core/api/users";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme/metrics";

import { Input, InputBox } from "./field";
import { Icon } from "./icon";

type SearchFieldProps = { label: string; value: string; onChange: (text: string) => void };

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  return (
    <InputBox>
      <View style={styles.icon}>
        <Icon name="search-outline" />
      </View>
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
    </InputBox>
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: space.md } });
