export const en = {
  whoRuns:
    "Yearbook Planner is free software that anyone can run. Whoever runs this server is responsible for the service.",
  licences:
    "Yearbook Planner is open source under the MIT licence. The app is built with these libraries.",
  terms: "The operator's terms",
  missing: {
    terms: "The operator of this server has no terms beyond the house rules.",
    imprint:
      "The operator of this server has not published an imprint. Ask the person who invited you who runs it.",
    privacy:
      "The operator of this server has not published a privacy notice. The account above describes the app, and does not replace one.",
    support:
      "The operator of this server has not given an address for help. Ask your class's organisers.",
  },
  privacy: {
    stored: "What the app stores",
    notice: "The operator's notice",
    account: {
      title: "Your account",
      text: "Your e-mail address, name and language, your classes, and the devices that you are signed in on. Classmates see your name, never your address.",
    },
    content: {
      title: "What you add",
      text: "Your class sees your submitted profile and your comments, quotes, texts, photos, ideas and posts. Drafts stay private. Only you and the organisers see your orders. The printer gets the quantities, personal texts and the list of names for the back.",
    },
    votes: {
      title: "Your votes",
      text: "Votes are stored without your name; the app notes only that you took part. While a vote is open, whoever controls the server could work out your choice. Once it has closed, that link is erased.",
    },
    photos: {
      title: "Photos",
      text: "The location and other hidden details are removed when you upload a photo. Only your class can open it, and the operator if it is reported to them.",
    },
    reports: {
      title: "Reports and blocks",
      text: "Organisers see what was reported and the note, never who sent it. If it is about an organiser, the operator sees that one thing instead. The server keeps a report until it is dealt with. Nobody is told whom you have blocked.",
    },
    device: {
      title: "On this device",
      text: "Your sign-in, the pages that you have seen, and changes that are still to be sent. Signing out removes them.",
    },
    others: {
      title: "Other services",
      text: "Mail goes through the operator's mail server, and notifications, if you allow them, through Apple or Google. The operator sees the delivery address of a sample package. There is no advertising and no tracking.",
    },
    crashes: {
      title: "Crash reports",
      text: "If the operator has turned them on, the phone app reports crashes to Bugsnag: the error, the phone's model, your class's id and your role. Never your name, address or votes.",
    },
    deleting: {
      title: "Deleting your account",
      text: "Under More, in Settings. It removes your profile, photos, comments and orders, and takes your name off everything else. Votes that you cast stay.",
    },
  },
  support: {
    questions: "Common questions",
    contact: "Contact",
    write: "Write to support",
    noMailApp: "No mail app is set up on this device.",
    code: {
      title: "My code doesn't arrive",
      text: "Check the address and your spam folder. A code holds for ten minutes; after that, send yourself a new one.",
    },
    joining: {
      title: "How do I get into my class?",
      text: "Open your class's invitation link or scan its QR code. If the link no longer works, ask a classmate for the current one.",
    },
    order: {
      title: "Can I change my order?",
      text: "Yes, in the Clothing tab until the deadline. After that, only if your organisers reopen ordering.",
    },
    offline: {
      title: "What works offline?",
      text: "You can read whatever you have opened before. Profile drafts, forum posts, photos and documents are sent once you are back. Votes, orders and exports need a connection.",
    },
  },
} as const;
