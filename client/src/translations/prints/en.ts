export const en = {
  pictured: { front: "{{item}} in {{colour}}", back: "{{item}} in {{colour}}, from the back" },
} as const;
