<resources>
    <!-- The default of src/styles/keyboardMetrics.ts, until JavaScript sets the height. -->
    <dimen name="keyboard_height">206dp</dimen>
</resources>
