export const LOGINS = {
  admin: {
    email: "maya@fixvouch.test",
    name: "Maya Okafor",
    about: "Admin of Keel Construction, with Pro",
  },
  manager: { email: "tom@fixvouch.test", name: "Tom Lindqvist", about: "Manager there" },
  viewer: {
    email: "ana@fixvouch.test",
    name: "Ana Ferreira",
    about: "Viewer there: the architect",
  },
  free: {
    email: "sam@fixvouch.test",
    name: "Sam Whitlock",
    about: "On the free plan, at its limit of 3 projects",
  },
}
