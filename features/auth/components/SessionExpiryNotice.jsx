export default function SessionExpiryNotice() {
    return null;
}
