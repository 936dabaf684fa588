export default function EmptyComponent() {
  return null;
}
