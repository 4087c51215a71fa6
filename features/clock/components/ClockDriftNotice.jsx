export default function ClockDriftNotice() {
    return null;
}
