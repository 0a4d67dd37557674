const activeTags = new Set<string>();

export const nativeKeepAwake = {
  isActive: () => activeTags.size > 0,
  reset: () => activeTags.clear(),
  activate: async (tag: string) => activeTags.add(tag),
  deactivate: async (tag: string) => activeTags.delete(tag),
};
