export const en = {
  reportThis: "Report: {{about}}",
  kinds: {
    thread: "Thread",
    post: "Post",
    comment: "Comment",
    quote: "Quote",
    text: "Text",
    photo: "Photo",
    profile: "Profile",
    idea: "Idea",
    person: "Person",
  },
  form: {
    who: "Your organisers will look at it. A report about an organiser goes to the operator of this server, or to the other organisers if there is none. Nobody is told that it came from you.",
    note: "What is wrong?",
    send: "Send report",
    sent: "Reported. Thank you.",
  },
  block: {
    action: "Block {{name}}",
    effect:
      "You will no longer see their threads, posts, comments, quotes, texts, albums, photos, ideas or profile. They are not told.",
    done: "{{name}} is blocked.",
    lift: "Unblock",
    liftFor: "Unblock {{name}}",
    empty: "You have blocked nobody",
    emptyText: "To block someone, tap the flag beside their name or their post.",
  },
  list: {
    empty: "No open reports",
    emptyText: "You get an e-mail when something is reported.",
    formerMember: "Former member",
    noNote: "Reported without a note",
    photo: "Reported photo {{number}}",
    showAll: "Show all",
    lastOrganiser:
      "This is the class's only organiser, who cannot be removed until there is another. What they added can be removed if it is reported.",
    dismiss: "Dismiss",
    remove: "Remove",
    actionFor: "{{action}}: {{about}}",
  },
  remove: {
    title: "Remove this?",
    message: "It is deleted for everyone, and that cannot be undone.",
    action: "Remove for everyone",
  },
  removePerson: {
    title: "Remove {{name}} from the class?",
    message:
      "They lose access, and their open orders are cancelled. An organiser can restore them.",
    action: "Remove from class",
  },
} as const;
