export const en = {
  add: "Add quote",
  empty: {
    title: "No quotes yet",
    text: "Someone said something unforgettable in class? Keep it for the yearbook.",
    action: "Add the first",
  },
  sort: { label: "Sort by", likes: "Most liked", newest: "Newest" },
  text: "Quote",
  speaker: "Who said it?",
  subject: "Subject",
  like: "Like: {{text}}",
  deleteThis: "Delete quote: {{text}}",
  delete: {
    title: "Delete this quote?",
    message: "“{{text}}” and its likes will be gone for everyone.",
    action: "Delete quote",
  },
} as const;
