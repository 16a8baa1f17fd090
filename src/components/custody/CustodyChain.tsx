import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../Text';
import {CustodyLink} from './CustodyLink';
import {NodeCircle} from './NodeCircle';
import type {CustodyNode} from './types';

const MAX_HORIZONTAL_NODE_COUNT = 3;

function HorizontalNode({node, hasLink}: {node: CustodyNode; hasLink: boolean}) {
  return (
    <View className="items-center">
      {hasLink && (
        <View className="absolute right-1/2 h-10 w-full px-6">
          <CustodyLink state={node.state} />
        </View>
      )}
      <NodeCircle node={node} />
      {/* The negative margin lets a long word extend into the neighbouring column instead of breaking. */}
      <View className="-mx-3 mt-1.5 self-stretch">
        <Text variant="caption" weight="bold" color="foreground" className="text-center">
          {node.label}
        </Text>
      </View>
      {node.caption ? (
        <Text variant="small" className="px-0.5 text-center">
          {node.caption}
        </Text>
      ) : null}
    </View>
  );
}

function VerticalNode({node, nextNode}: {node: CustodyNode; nextNode: CustodyNode | undefined}) {
  return (
    <View className="flex-row gap-3">
      <View>
        <NodeCircle node={node} />
        {nextNode && (
          <View className="min-h-10 grow">
            <CustodyLink state={nextNode.state} isVertical />
          </View>
        )}
      </View>
      <View className={`flex-1 ${nextNode ? 'pb-3' : ''}`}>
        <Text weight="bold">{node.label}</Text>
        {node.caption ? <Text variant="caption">{node.caption}</Text> : null}
      </View>
    </View>
  );
}

/** Lays out up to three parties in a row, and a chain with several carriers in a column. */
export function CustodyChain({nodes}: {nodes: CustodyNode[]}) {
  const {t} = useTranslation();
  const isHorizontal = nodes.length <= MAX_HORIZONTAL_NODE_COUNT;
  return (
    <View
      role="list"
      aria-label={t('chain.title')}
      className={isHorizontal ? '-mx-3 flex-row' : ''}>
      {nodes.map((node, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          aria-label={[node.label, node.caption, index > 0 && t(`chain.${node.state}`)]
            .filter(Boolean)
            .join(', ')}
          className={isHorizontal ? 'flex-1' : ''}>
          {isHorizontal ? (
            <HorizontalNode node={node} hasLink={index > 0} />
          ) : (
            <VerticalNode node={node} nextNode={nodes[index + 1]} />
          )}
        </View>
      ))}
    </View>
  );
}
