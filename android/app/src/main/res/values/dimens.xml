<resources>
    <!-- The default of src/styles/keyboardMetrics.ts, until JavaScript sets the height. -->
    <dimen name="keyboard_height">268dp</dimen>
</resources>
