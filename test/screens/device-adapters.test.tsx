import DateTimePicker from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { Share } from "react-native";

import { systemDatePicker } from "@/lib/date-picker/system-date-picker";
import { secureTokenVault } from "@/lib/session/secure-token-vault";
import { systemShareSheet } from "@/lib/share/system-share-sheet";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

const { Calendar } = systemDatePicker;

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

test("the date picker shows the given day in a zone 17 hours from Rio", () => {
  render(<Calendar value="2027-03-01" language="pt" />);
  const { value } = getPickerProps();
  expect([value.getTimezoneOffset(), value.getMonth(), value.getDate()]).toEqual([-14 * 60, 2, 1]);
});

test.each([0, 23])("the date picker returns the tapped day at local hour %d", (hour) => {
  const onChange = jest.fn();
  render(<Calendar value="2027-03-01" language="pt" onChange={onChange} />);
  getPickerProps().onValueChange({}, new Date(2027, 2, 5, hour));
  expect(onChange).toHaveBeenCalledWith("2027-03-05");
});

test("the date picker keeps its callback across renders, so Android does not reopen it", () => {
  const { rerender } = render(<Calendar value="2027-03-01" language="pt" onChange={() => {}} />);
  const { onValueChange } = getPickerProps();
  rerender(<Calendar value="2027-03-01" language="pt" onChange={() => {}} />);
  expect(getPickerProps().onValueChange).toBe(onValueChange);
});

test("the token vault stores the session on this device only, readable in the background", async () => {
  await secureTokenVault.write("session");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("remada.session", "session", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("the share sheet shares text as a message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await systemShareSheet.shareText("Oi");
  expect(share).toHaveBeenCalledWith({ message: "Oi" });
});
