export const en = {
  more: {
    motto: "Motto",
    schoolClass: "Class",
    organising: "For organisers",
    operating: "Operator",
    account: "Account",
    about: "About",
    version: "Version {{version}}",
  },
} as const;
