import {Children, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

export function Card({className = '', ...props}: ViewProps) {
  return (
    <View className={`rounded-card border border-border bg-card p-4 ${className}`} {...props} />
  );
}

/** A card of `ListRow` or `KeyValueRow` children, with a divider between them. */
export function RowGroup({children}: {children: ReactNode}) {
  return (
    <View className="overflow-hidden rounded-card border border-border bg-card">
      {/* The negative margin clips the first row's divider. */}
      <View className="-mt-px">
        {Children.map(children, row =>
          row ? <View className="border-t border-border">{row}</View> : null,
        )}
      </View>
    </View>
  );
}
