import type { ReactNode } from 'react';

import type { IconName } from '@/components/shared/Icon';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { TOOL_LABELS } from '@/services/shapes/describeShape';
import type { Tool } from '@/services/shapes/drawing';

const TOOL_ICONS: Record<Tool, IconName> = {
  line: 'timeline',
  polygon: 'pentagon',
  circle: 'radio-button-unchecked',
  assets: 'sync-alt',
};
const SHAPE_TOOLS: Tool[] = ['line', 'polygon', 'circle'];

interface ToolPickerProps {
  tool: Tool;
  hasAssetsTool: boolean;
  hasIcons: boolean;
  onChange: (tool: Tool) => void;
}

export function ToolPicker({
  tool,
  hasAssetsTool,
  hasIcons,
  onChange,
}: ToolPickerProps): ReactNode {
  const tools: Tool[] = hasAssetsTool ? [...SHAPE_TOOLS, 'assets'] : SHAPE_TOOLS;
  const options = tools.map((value) => ({
    value,
    label: TOOL_LABELS[value],
    icon: hasIcons ? TOOL_ICONS[value] : undefined,
  }));

  return <SegmentedControl label="Tool" options={options} value={tool} onChange={onChange} />;
}
