/** Loads the same page in a phone-sized frame, so that dialogs and sheets stay at phone width. */
export default function PhoneFrame() {
  return (
    <div className="flex h-full w-full items-center justify-center bg-border">
      <iframe
        title="Atomanac"
        src={window.location.href}
        className="h-full max-h-[844px] w-[390px] rounded-chip"
      />
    </div>
  );
}
