import { countCharacters, limitEditedText } from "@softspoken/domain";
import { useState, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useColors, useScheme } from "../../theme/Theme";
import { FieldError } from "./FieldError";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface TextFieldProps extends Omit<TextInputProps, "maxLength" | "onFocus" | "onBlur"> {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  error?: string | null;
  /** Limits the text as it is typed, counting an emoji as one character, and shows a counter. */
  maxCharacters?: number;
}

export function TextField({
  label,
  value,
  onChangeText,
  icon,
  error,
  maxCharacters,
  multiline,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderClass = isFocused ? "border-primary" : "border-border";
  return (
    <View className="gap-2">
      <View
        className={`rounded-control border bg-surface px-4 ${error ? "border-accentRed" : idleBorderClass} ${multiline ? "pb-3" : "flex-row items-center gap-3"}`}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          keyboardAppearance={useScheme()}
          maxFontSizeMultiplier={2}
          multiline={multiline}
          textAlignVertical={multiline ? "top" : "center"}
          value={value}
          onChangeText={(text) =>
            onChangeText(maxCharacters ? limitEditedText(value, text, maxCharacters) : text)
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={`font-sans text-[1rem] text-text outline-none ${multiline ? "min-h-28 pt-4" : "min-h-[52px] min-w-0 flex-1"}`}
          {...props}
        />
        {maxCharacters !== undefined && (
          <Text variant="caption" color="textMuted" className="text-right">
            {countCharacters(value)}/{maxCharacters}
          </Text>
        )}
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}
