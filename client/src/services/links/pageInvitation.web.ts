/** The class that the server named in an invitation's page. */
export function pageInvitation() {
  const named = document.getElementById("invitation")?.dataset.class;
  return named && JSON.parse(named);
}
