import { CODE_LENGTH, parseTypedCode } from "@softspoken/domain";
import { useState, type ReactNode } from "react";
import { TextInput, View } from "react-native";
import { Text } from "../../components/ui/Text";
import { useScheme } from "../../theme/Theme";

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One text field, so that autofill and paste work, drawn as a cell for each digit. */
export function CodeField({ code, onChange, isInvalid }: CodeFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(cellIndex: number): string {
    if (isInvalid) return "border border-accentRed";
    return isFocused && cellIndex === code.length
      ? "border-2 border-primary"
      : "border border-border";
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, cellIndex) => (
          <View
            key={cellIndex}
            className={`min-h-[62px] flex-1 items-center justify-center rounded-control bg-surface ${getBorderClass(cellIndex)}`}
          >
            <Text variant="digit" maxFontSizeMultiplier={1.5}>
              {code[cellIndex]}
            </Text>
          </View>
        ))}
      </View>
      {/* Faint, because opacity 0 on iOS and `caretHidden` on Android each disable the Paste menu. */}
      <TextInput
        aria-label="Sign-in code"
        autoFocus
        // A tap on the first cell would otherwise put the caret between the invisible digits.
        selection={{ start: code.length, end: code.length }}
        value={code}
        onChangeText={(text) => onChange(parseTypedCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        keyboardAppearance={useScheme()}
        selectionColor="transparent"
        className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
      />
    </View>
  );
}
